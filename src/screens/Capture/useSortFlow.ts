import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'react-redux';
import { useAsyncHandler } from '../../hooks/useAsyncHandler';
import { useAppDispatch } from '../../redux/hooks';
import {
  selectDraftError,
  selectIsPlusActive,
  selectSettings,
} from '../../redux/selectors';
import { reviewStarted } from '../../redux/slices/reviewSlice';
import type { RootState } from '../../redux/store';
import { sortDraft } from '../../redux/thunks/captureThunks';
import { setCloudConsent } from '../../redux/thunks/cloudThunks';

interface SortFlow {
  isSorting: boolean;
  isConsentPending: boolean;
  requestSort: () => void;
  answerConsent: (isGiven: boolean) => void;
  dismissConsent: () => void;
}

/** Ends dictation, asks for cloud consent if that is due, sorts the draft and opens Review. */
export function useSortFlow(stopListening: () => Promise<void>): SortFlow {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const navigation = useNavigation();
  const [isSorting, setIsSorting] = useState(false);
  const [isConsentPending, setIsConsentPending] = useState(false);

  async function sortAndReview(): Promise<void> {
    setIsSorting(true);
    try {
      const content = await dispatch(sortDraft());
      // The user can leave during a cloud call.
      if (navigation.isFocused()) {
        dispatch(reviewStarted(content));
        navigation.navigate('Review');
      }
    } finally {
      setIsSorting(false);
    }
  }

  const requestSort = useAsyncHandler(async () => {
    Keyboard.dismiss();
    await stopListening();
    const state = store.getState();
    if (selectDraftError(state)) {
      return;
    }
    if (
      selectIsPlusActive(state) &&
      selectSettings(state).cloudConsentAt === null
    ) {
      setIsConsentPending(true);
    } else {
      await sortAndReview();
    }
  });

  const answerConsent = useAsyncHandler(async (isGiven: boolean) => {
    await dispatch(setCloudConsent(isGiven));
    setIsConsentPending(false);
    await sortAndReview();
  });

  return {
    isSorting,
    isConsentPending,
    requestSort,
    answerConsent,
    dismissConsent: () => setIsConsentPending(false),
  };
}
