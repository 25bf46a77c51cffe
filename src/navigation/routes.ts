import {
  createNativeStackNavigator,
  type NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { LocalDate } from '../domain/dates/localDate';
import type { Bucket } from '../domain/tasks/task';

export type RootStackParamList = {
  Onboarding: undefined;
  Home: undefined;
  Capture: undefined;
  Review: undefined;
  CardDraw: undefined;
  Lists: undefined;
  /** Edits the task with `taskId`, or adds one to `bucket`. */
  TaskEditor: { taskId?: string; bucket?: Bucket };
  Recurrings: undefined;
  /** Adds a `Recurring` when `recurringId` is omitted. */
  RecurringEditor: { recurringId?: string };
  Shelf: undefined;
  History: undefined;
  Report: undefined;
  Letters: undefined;
  Letter: { weekStart: LocalDate; isFreeLetter: boolean };
  Companion: undefined;
  Paywall: undefined;
  Settings: undefined;
  ProfileEditor: undefined;
  TaskTypes: undefined;
};

export type ScreenPropsOf<RouteName extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, RouteName>;

export const Stack = createNativeStackNavigator<RootStackParamList>();

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
