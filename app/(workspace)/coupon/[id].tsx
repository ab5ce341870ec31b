export { EditCouponScreen as default } from '@/components/coupons/CouponFormScreen';
