// In a browser a photo is a `data:` address, so storing the address stores the photo.
export const keepPhoto = async (uri) => uri;

export const keptPhotoUri = (uri) => uri;

export function dropPhoto() {}
