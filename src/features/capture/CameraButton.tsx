import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { FloatingButton } from '@/shared/ui';

export function CameraButton({ bottomOffset }: { bottomOffset: number }): ReactElement {
  const navigation = useNavigation();
  const openCamera = () => navigation.navigate('Capture');
  return <FloatingButton label="Quick capture" icon={Camera} bottomOffset={bottomOffset} onPress={openCamera} />;
}
