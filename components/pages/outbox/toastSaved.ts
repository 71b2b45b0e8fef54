import { toast } from '@/components/common/toast';
import { i18n } from '@/locales';
import type { Attempt } from '@/services/outbox/sendWrite';

export const toastSaved = ({ outcome }: Attempt) => {
  if (outcome === 'sent') toast.success(i18n.t('outbox.saved'));
  else toast.success(i18n.t('outbox.savedHere'), i18n.t('outbox.sentLater'));
};
