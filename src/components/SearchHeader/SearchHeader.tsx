import SearchIcon from 'lucide-react-native/icons/search';
import XIcon from 'lucide-react-native/icons/x';
import { useStyles } from '../../hooks/useStyles';
import { AppTextInput } from '../AppTextInput/AppTextInput';
import { IconButton } from '../IconButton/IconButton';
import {
  ScreenHeader,
  type ScreenHeaderProps,
} from '../ScreenHeader/ScreenHeader';
import { createSearchHeaderStyles } from './SearchHeader.styles';

interface SearchHeaderProps
  extends Pick<ScreenHeaderProps, 'title' | 'label' | 'titleColor'> {
  /** null while the search field is closed. */
  searchText: string | null;
  onSearchTextChange: (searchText: string | null) => void;
}

/** A `ScreenHeader` with a button that opens a search field below it. */
export function SearchHeader({
  searchText,
  onSearchTextChange,
  ...headerProps
}: SearchHeaderProps) {
  const styles = useStyles(createSearchHeaderStyles);

  return (
    <>
      <ScreenHeader
        {...headerProps}
        trailing={
          searchText === null ? (
            <IconButton
              icon={SearchIcon}
              label="Search"
              onPress={() => onSearchTextChange('')}
            />
          ) : (
            <IconButton
              icon={XIcon}
              label="Close search"
              onPress={() => onSearchTextChange(null)}
            />
          )
        }
      />
      {searchText !== null && (
        <AppTextInput
          label="Words to find"
          placeholder="Words to find"
          variant="bodyStrong"
          autoFocus
          autoCorrect={false}
          enterKeyHint="search"
          textAlignVertical="center"
          value={searchText}
          style={styles.input}
          onChangeText={onSearchTextChange}
        />
      )}
    </>
  );
}
