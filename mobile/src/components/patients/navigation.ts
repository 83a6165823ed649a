import { router } from 'expo-router';
import { Keyboard } from 'react-native';

export function openPatientCard({ id }: { id: string }): void {
  Keyboard.dismiss();
  router.navigate(`/patients/${id}`);
}
