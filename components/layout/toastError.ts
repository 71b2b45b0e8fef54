import { toast } from '@/components/common/toast';
import { describeError } from '@/services/api/describeError';

/** For an action that has no form or sheet in which to show its failure. */
export const toastError = (error: unknown) => toast.error(describeError(error));
