/** The size, in pixels, that link previews are made for. */
export const PREVIEW = { width: 1200, height: 630 };

/** Whether this server holds the photo, and so can make a preview of it. */
export const isOwnPhoto = (photo) => /^\/(api\/photos|demo\/cars)\/\w[\w.-]*$/.test(photo);
