export const APP_NAME = "Car Subscription";
