export { NewCouponScreen as default } from '@/components/coupons/CouponFormScreen';
