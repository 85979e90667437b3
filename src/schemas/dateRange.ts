import { object, string } from 'yup';

export const dateRangeSchema = object({
  from: string().required(),
  to: string()
    .required()
    .test('order', 'The end date can’t be before the start date', (to, { parent }) => to >= parent.from),
});
