/** The port of the dev server's HTTP_ADDRESS. */
export const API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? '8080';
