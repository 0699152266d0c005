import { useState } from 'react';
import { Image, View } from 'react-native';
import { useSelector } from 'react-redux';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { selectImageSource } from '../../content/contentSlice';
import { GeneratedArtwork } from './GeneratedArtwork';

/** The event's image, or generated artwork while it is absent or cannot be decoded. */
export function EventArtwork({ event, style }) {
  const styles = useStyles();
  const source = useSelector(state => event.imagePath && selectImageSource(state, event.imagePath));
  const [failedSource, setFailedSource] = useState(null);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      {source && source !== failedSource ? (
        <Image
          source={source}
          fadeDuration={0}
          resizeMode="cover"
          onError={() => setFailedSource(source)}
          style={styles.image}
        />
      ) : (
        <GeneratedArtwork title={event.title} />
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  frame: { overflow: 'hidden', backgroundColor: colors.inset },
  image: { width: '100%', height: '100%' },
}));
