import CatIdle from '../../assets/artwork/cat-idle.svg';
import CatListen from '../../assets/artwork/cat-listen.svg';
import CatWrite from '../../assets/artwork/cat-write.svg';
import DogIdle from '../../assets/artwork/dog-idle.svg';
import DogLetter from '../../assets/artwork/dog-letter.svg';
import DogRest from '../../assets/artwork/dog-rest.svg';
import DogTea from '../../assets/artwork/dog-tea.svg';
import StorageBox from '../../assets/artwork/storage-box.svg';
import TanukiCheer from '../../assets/artwork/tanuki-cheer.svg';
import TanukiIdle from '../../assets/artwork/tanuki-idle.svg';
import TanukiOffer from '../../assets/artwork/tanuki-offer.svg';

export const CHARACTER_ARTWORK = {
  catIdle: CatIdle,
  catListen: CatListen,
  catWrite: CatWrite,
  dogIdle: DogIdle,
  dogLetter: DogLetter,
  dogRest: DogRest,
  dogTea: DogTea,
  storageBox: StorageBox,
  tanukiCheer: TanukiCheer,
  tanukiIdle: TanukiIdle,
  tanukiOffer: TanukiOffer,
};

export type CharacterPose = keyof typeof CHARACTER_ARTWORK;
