declare module '@env' {
  export const API_URL: string | undefined;
  export const APP_STORE_URL: string | undefined;
  export const PLAY_STORE_URL: string | undefined;
  export const PRIVACY_URL: string | undefined;
  export const TERMS_URL: string | undefined;
}
