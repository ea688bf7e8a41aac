import Constants from 'expo-constants';

/** The server's address, checked and built in by app.config.ts. */
export const API_URL: string = Constants.expoConfig?.extra?.apiUrl;
