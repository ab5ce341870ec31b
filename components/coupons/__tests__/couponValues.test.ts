import { buildCouponBody, type CouponValues, validateCouponValues } from '../couponValues';

const USD = { currency: 'USD', currencyExponent: 2 };
const VALUES: CouponValues = {
  code: 'SAVE',
  kind: 'percent',
  discount: '20',
  expiresOn: null,
  useLimit: '',
};

it.each<[Partial<CouponValues>, string]>([
  [{ code: 'TWO WORDS' }, 'code'],
  [{ discount: '101' }, 'discount'],
  [{ kind: 'amount', discount: '0' }, 'discount'],
  [{ useLimit: '1.5' }, 'useLimit'],
])('rejects %j', (change, expectedField) => {
  expect(Object.keys(validateCouponValues({ ...VALUES, ...change }, USD))).toEqual([expectedField]);
});

it('sends only the chosen kind of discount', () => {
  const body = buildCouponBody({ ...VALUES, kind: 'amount', discount: '19.99' }, USD);

  expect(body).toMatchObject({ percentOff: null, amountOffMinor: 1999 });
});
