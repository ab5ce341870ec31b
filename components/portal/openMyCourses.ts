import { router } from 'expo-router';

export function openMyCourses(): void {
  router.dismissTo('/portal');
}
