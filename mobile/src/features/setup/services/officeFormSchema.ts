import { createTextSchema } from '@tapak/core/api/fields';
import { newOfficeSchema } from '@tapak/core/api/offices';
import { isWithinIndonesia, parseCoordinateText } from '@tapak/core/coordinate-text';
import { toIssueMessage } from '@tapak/core/errors/field-issues';
import { z } from 'zod';

export const pinTextSchema = createTextSchema(1, 2000).transform((text, context) => {
  const pin = parseCoordinateText(text);
  if (pin && isWithinIndonesia(pin)) return pin;
  context.addIssue(toIssueMessage(pin ? 'pin_outside_indonesia' : 'unreadable_coordinates'));
  return z.NEVER;
});

/** The form takes both coordinates in one field, as people copy them from a map. */
export const officeFormSchema = newOfficeSchema
  .omit({ villageId: true, lat: true, lng: true })
  .extend({ pin: pinTextSchema });
