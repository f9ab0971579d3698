/** While `localStorage` has this key, the preview denies access to the gallery and the camera. */
export const MEDIA_PERMISSION_DENIED_KEY = 'denyMediaPermission';
