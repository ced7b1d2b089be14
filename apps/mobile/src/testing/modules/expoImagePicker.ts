// Replaces expo-image-picker. By default each permission is granted and the user picks one photo.
import { buildPickerAsset } from '../factories/media';

const grantPermission = () => Promise.resolve({ granted: true });
const pickPhoto = () => Promise.resolve({ canceled: false, assets: [buildPickerAsset()] });

export const requestCameraPermissionsAsync = jest.fn(grantPermission);
export const requestMediaLibraryPermissionsAsync = jest.fn(grantPermission);
export const launchCameraAsync = jest.fn(pickPhoto);
export const launchImageLibraryAsync = jest.fn(pickPhoto);
