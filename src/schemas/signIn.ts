import { object } from 'yup';

import { emailSchema } from './fields';

export const signInSchema = object({ email: emailSchema });
