import {StackActions} from '@react-navigation/native';
import {useEffect, useEffectEvent} from 'react';
import {showErrorToast} from '../components/toast';
import {useIsSetUp} from '../context/BusinessContext';
import {usePlatform} from '../context/PlatformContext';
import type {PickedFile} from '../platform/documentPicker';
import {navigationRef} from './navigationRef';

/** Keeps the backup reader, which the classifier imports, out of the start-up. */
function loadClassifier(): typeof import('../services/backup/classifyFile') {
  return require('../services/backup/classifyFile');
}

function showReceiveError(): void {
  showErrorToast('Couldn’t read that file. Save it to your phone, then choose it from here.');
}

/** Opens the flow for each file that another app hands to this one. */
export function IncomingFileRouter(): null {
  const {incomingFiles, files} = usePlatform();
  const isSetUp = useIsSetUp();

  const openFile = useEffectEvent(async (file: PickedFile) => {
    const kind = await loadClassifier().classifyFile(files, file);
    if (kind === 'backup') {
      navigationRef.dispatch(StackActions.push('Restore', {file}));
    } else if (!isSetUp) {
      showErrorToast('Set up your business first, then open that file again.');
    } else if (kind === 'image') {
      navigationRef.dispatch(
        StackActions.push('ReceiptCapture', {imageUri: files.getUri(file.path)}),
      );
    } else {
      navigationRef.dispatch(StackActions.push('ImportStatement', {file}));
    }
  });

  useEffect(
    () => incomingFiles.subscribe(file => openFile(file).catch(showReceiveError), showReceiveError),
    [incomingFiles],
  );
  return null;
}
