import { accountDeletionRoutes } from "./features/account-deletion/routes.js";
import { accountRoutes } from "./features/accounts/routes.js";
import { appointmentRoutes } from "./features/appointments/routes.js";
import { approvalRoutes } from "./features/approval/routes.js";
import { approvalStaffRoutes } from "./features/approval/staff-routes.js";
import { billingJobs } from "./features/billing/due.js";
import { billingRoutes } from "./features/billing/routes.js";
import { catalogRoutes } from "./features/catalog/routes.js";
import { shopperRoutes } from "./features/catalog/shopper-routes.js";
import { chatRoutes } from "./features/chat/routes.js";
import { chatStaffRoutes } from "./features/chat/staff-routes.js";
import { checkoutJobs } from "./features/checkout/due.js";
import { checkoutRoutes } from "./features/checkout/routes.js";
import { checkoutStaffRoutes } from "./features/checkout/staff-routes.js";
import { contractRoutes } from "./features/contracts/routes.js";
import { deskRoutes } from "./features/desk/routes.js";
import { driverLinkJobs } from "./features/driver-link/due.js";
import { driverLinkRoutes } from "./features/driver-link/routes.js";
import { driverLinkStaffRoutes } from "./features/driver-link/staff-routes.js";
import { fleetStaffRoutes } from "./features/fleet/staff-routes.js";
import { handoverJobs } from "./features/handover/due.js";
import { returnRoutes } from "./features/handover/routes.js";
import { handoverStaffRoutes } from "./features/handover/staff-routes.js";
import { notificationJobs } from "./features/notifications/due.js";
import { notificationRoutes } from "./features/notifications/routes.js";
import { subscriptionRoutes } from "./features/overview/routes.js";
import { paymentJobs } from "./features/payments/due.js";
import { paymentRoutes } from "./features/payments/routes.js";
import { paymentStaffRoutes } from "./features/payments/staff-routes.js";
import { promotionJobs } from "./features/promotions/due.js";
import { promotionStaffRoutes } from "./features/promotions/staff-routes.js";
import { roadsideRoutes } from "./features/roadside/routes.js";
import { uploadRoutes } from "./features/uploads/routes.js";

/** Fastify plugins, mounted under /api and handed `{ ctx }`. */
export const ROUTES = [
  accountRoutes,
  accountDeletionRoutes,
  notificationRoutes,
  uploadRoutes,
  catalogRoutes,
  shopperRoutes,
  approvalRoutes,
  approvalStaffRoutes,
  paymentRoutes,
  paymentStaffRoutes,
  subscriptionRoutes,
  promotionStaffRoutes,
  driverLinkRoutes,
  driverLinkStaffRoutes,
  contractRoutes,
  billingRoutes,
  appointmentRoutes,
  roadsideRoutes,
  chatRoutes,
  chatStaffRoutes,
  checkoutRoutes,
  checkoutStaffRoutes,
  fleetStaffRoutes,
  returnRoutes,
  handoverStaffRoutes,
  deskRoutes,
];

/** Timed work; see sweep.js. */
export const JOBS = [
  ...checkoutJobs,
  ...paymentJobs,
  ...billingJobs,
  ...handoverJobs,
  ...promotionJobs,
  ...driverLinkJobs,
  ...notificationJobs,
];
