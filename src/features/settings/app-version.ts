import Constants from 'expo-constants';

export const APP_VERSION_TEXT = `Version ${Constants.expoConfig?.version ?? 'unknown'}`;
