import type { Routes } from './routes';

// This is how React Navigation learns our routes, so that `useNavigation` is typed everywhere.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
