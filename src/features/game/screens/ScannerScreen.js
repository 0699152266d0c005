import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { StackHeader } from '../../../components/StackHeader';
import { ThemeProvider } from '../../../theme/ThemeProvider';
import { OfflineBadge } from '../../content/components/OfflineBadge';
import { CodeEntrySheet } from '../components/CodeEntrySheet';
import { Confetti } from '../components/Confetti';
import { ScannerBody } from '../components/ScannerBody';
import { ScannerCamera } from '../components/ScannerCamera';
import { ScanResultPanel } from '../components/ScanResultPanel';
import { useCameraPermission } from '../useCameraPermission';
import { useScanner } from '../useScanner';

const INITIAL_CAMERA_STATUS = { hasTorch: false, hasFailed: false };

export function ScannerScreen({ navigation }) {
  const { t } = useTranslation();
  const permission = useCameraPermission();
  const [{ hasTorch, hasFailed }, setCameraStatus] = useState(INITIAL_CAMERA_STATUS);
  const [cameraKey, setCameraKey] = useState(0);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const scanner = useScanner({ isPaused: isEnteringCode });
  const { result } = scanner;

  const torchButton = hasTorch && (
    <IconButton
      icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
      label={t('game.scanner.torch')}
      role="switch"
      aria-checked={isTorchOn}
      color={isTorchOn ? 'accent' : 'text'}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <ThemeProvider preference="dark">
      <Page>
        <StatusBar barStyle="light-content" />
        <StackHeader
          isModal
          title={t('game.scanner.title')}
          badge={<OfflineBadge />}
          action={torchButton}
          onBack={() => navigation.goBack()}
        />
        <ScannerBody
          isDenied={permission === 'denied'}
          hasFailed={hasFailed}
          isResultShown={Boolean(result)}
          onRetry={() => setCameraKey(cameraKey + 1)}
          onEnterCode={() => setIsEnteringCode(true)}
        >
          {permission === 'granted' && (
            <ScannerCamera
              key={cameraKey}
              isTorchOn={isTorchOn}
              onCodeScanned={scanner.onCodeScanned}
              onStatusChange={setCameraStatus}
            />
          )}
        </ScannerBody>
        {result?.status === 'success' && <Confetti />}
        {result && (
          <ScanResultPanel
            result={result}
            onDone={() => navigation.goBack()}
            onContinue={scanner.dismissResult}
          />
        )}
        <CodeEntrySheet
          isVisible={isEnteringCode}
          onResult={scanner.showResult}
          onClose={() => setIsEnteringCode(false)}
        />
      </Page>
    </ThemeProvider>
  );
}
