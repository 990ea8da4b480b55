import { useEffect } from 'react';

export class FakeCamera {
  permission = 'granted';

  /** The user's answer to the permission prompt. */
  promptResult = 'granted';

  /** The props of the mounted Scanner; undefined while the camera is off. */
  scanner = undefined;

  getPermission = async () => this.permission;

  requestPermission = async () => {
    this.permission = this.promptResult;
    return this.permission;
  };

  Scanner = createScanner(this);
}

function createScanner(camera) {
  return function FakeScanner(scannerProps) {
    useEffect(() => {
      camera.scanner = scannerProps;
      return () => {
        camera.scanner = undefined;
      };
    }, [scannerProps]);
    return null;
  };
}
