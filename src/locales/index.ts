import { common } from './common';
import { errors } from './errors';

/** Each property is the first segment of its strings' keys, as in `t('common.retry')`. */
export const stringsByNamespace = {
  common,
  errors,
};
