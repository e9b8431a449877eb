import { BackHandler } from 'react-native';

// The action sheet listens for Android's back button everywhere, which react-native-web logs as an error.
BackHandler.addEventListener = () => ({ remove: () => undefined });
