import { useNavigation } from '@react-navigation/native';

/** Returns `openInPicker(photo)`. Matches made there are saved into the photo's project. */
export function usePickerNavigation() {
  const navigation = useNavigation();
  return function openInPicker(photo) {
    const params = { projectId: photo.projectId, photoId: photo.id };
    navigation.navigate('Tabs', { screen: 'Picker', params }, { pop: true });
  };
}
