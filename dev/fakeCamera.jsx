import PropTypes from 'prop-types';
import { useEffect } from 'react';

/**
 * The browser's camera, driven through `dinewickCamera` by a test or from the console:
 * `permission` is the current state, `promptResult` the answer to the permission prompt, and
 * `scan(content)` exists while the scanner is mounted.
 */
const control = {
  permission: 'undetermined',
  promptResult: 'granted',
  ...globalThis.dinewickCamera,
};
globalThis.dinewickCamera = control;

function FakeScanner({ onScan }) {
  useEffect(() => {
    control.scan = onScan;
    return () => {
      delete control.scan;
    };
  }, [onScan]);
  return null;
}

FakeScanner.propTypes = { onScan: PropTypes.func.isRequired };

export const fakeCamera = {
  getPermission: async () => control.permission,
  async requestPermission() {
    control.permission = control.promptResult;
    return control.permission;
  },
  Scanner: FakeScanner,
};
