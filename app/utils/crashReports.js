import * as Sentry from "@sentry/react-native";

// An email, a token, or anything with four digits in a row, such as a date or a license number.
const LOOKS_PERSONAL = /\S+@\S+|[\w-]{32,}|[\w-]*\d{4}[\w-]*/g;

const masked = (text) => text?.replace(LOOKS_PERSONAL, "[hidden]");

/** Keeps the error, its stack and the kind of device. A page's address can hold a partner's code. */
function withoutPersonalData({ request, extra, breadcrumbs, user, ...event }) {
  const values = event.exception?.values.map((error) => ({ ...error, value: masked(error.value) }));
  return {
    ...event,
    message: masked(event.message),
    exception: values && { values },
    user: user?.id ? { id: user.id } : undefined,
    request: request && { headers: { "User-Agent": request.headers?.["User-Agent"] } },
  };
}

export const startCrashReports = (dsn) =>
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs quote addresses, logs and what was tapped. This also stops the native SDK's.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    beforeSend: withoutPersonalData,
  });

export const setCrashUser = (id) => Sentry.setUser(id && { id });
