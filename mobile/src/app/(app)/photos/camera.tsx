import { Redirect } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { CameraForm } from '@/components/photos/camera/CameraForm';
import { clearCameraRequest, getCameraRequest } from '@/components/photos/navigation';

export default function CameraScreen(): ReactNode {
  const [request] = useState(getCameraRequest);
  useEffect(() => clearCameraRequest, []);
  return request ? <CameraForm {...request} /> : <Redirect href="/" />;
}
