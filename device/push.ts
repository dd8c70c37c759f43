export { createServerPushService as createPushService } from '@/services/push/server-push-service';
