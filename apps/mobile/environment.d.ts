// Expo inlines these variables when it builds a bundle.
declare namespace NodeJS {
  interface ProcessEnv {
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_API_HOST?: string;
    EXPO_PUBLIC_API_PORT?: string;
  }
}
