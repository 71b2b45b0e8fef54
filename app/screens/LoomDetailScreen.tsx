import { LoomDetail } from '@/components/pages/loomDetail/LoomDetail';
import type { ScreenProps } from '@/constants/routes';

export const LoomDetailScreen = ({ route }: ScreenProps<'LoomDetail'>) => (
  <LoomDetail {...route.params} />
);
