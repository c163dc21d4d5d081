import { PRODUCT_NAME } from '@naboplass/domain/product';
import { spaceOf } from '../parties';

/** A receipt as groups of `[label, value]`, the same on the screen and in the shared text. */
export function receiptLines(receipt, { t, format, nameOf }) {
  const { operator, hours, priceOrePerHour, totalOre, refundedOre } = receipt;
  const space = spaceOf(receipt, t);
  const { money, dateTime } = format;
  const sum = t('common.rentSum', { hours, price: money(priceOrePerHour) });
  const refunds = [
    [t('bookings.receipt.refunded'), money(-refundedOre)],
    [t('bookings.receipt.net'), money(totalOre - refundedOre)],
  ];
  return [
    [
      [t('bookings.receipt.paidAt'), dateTime(receipt.paidAt)],
      [t('bookings.actors.driver'), nameOf(receipt.driver)],
      [t('bookings.actors.owner'), nameOf(receipt.owner)],
      [
        t('bookings.receipt.arrangedBy'),
        [operator.name ?? PRODUCT_NAME, operator.email].filter(Boolean).join(', '),
      ],
    ],
    [
      [t('bookings.receipt.space'), `${space.title}, ${space.address}`],
      [t('common.from'), dateTime(receipt.start)],
      [t('common.until'), dateTime(receipt.end)],
    ],
    [
      [`${t('common.rent')} (${sum})`, money(receipt.rentOre)],
      [t('common.fee'), money(receipt.feeOre)],
      [t('common.total'), money(totalOre)],
      ...(refundedOre ? refunds : []),
    ],
  ];
}

export const receiptText = (title, groups) =>
  [title, ...groups.map((lines) => lines.map((line) => line.join(': ')).join('\n'))].join('\n\n');
