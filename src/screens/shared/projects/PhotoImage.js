import ImageIcon from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { createUseStyles } from '../../../components/theme/createUseStyles';
import { SPACING } from '../../../components/theme/scales';
import { useServices } from '../../../modules/app/useServices';
import { getPhotoPath } from '../../../modules/projects/photoFiles';

/**
 * Draws a project photo with `children` over it, or a placeholder if there is no photo or its file
 * is missing. The image fills `style` unless `imageStyle` positions it.
 */
export function PhotoImage({ photo, isCompact, style, imageStyle, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { files } = useServices();
  // Holds a name instead of a flag, because a recycled list cell is given another photo.
  const [failedFileName, setFailedFileName] = useState(null);
  const isMissing = Boolean(photo) && photo.fileName === failedFileName;

  return (
    <View style={[styles.frame, style]}>
      {photo && !isMissing ? (
        <Image
          aria-hidden
          source={{ uri: files.getFileUri(getPhotoPath(files, photo.fileName)) }}
          // Decodes at the size of the view; a 2048 px bitmap takes up to 16 MB.
          resizeMethod="resize"
          resizeMode="cover"
          onError={() => setFailedFileName(photo.fileName)}
          style={[styles.image, imageStyle]}
        />
      ) : (
        <Icon icon={isMissing ? ImageOff : ImageIcon} size={22} color="textMuted" />
      )}
      {!isMissing && children}
      {isMissing && !isCompact && (
        <Text variant="caption" color="textMuted" style={styles.message}>
          {t('projects.photos.missing')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createUseStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    overflow: 'hidden',
    backgroundColor: colors.surfaceMuted,
  },
  image: { width: '100%', height: '100%' },
  message: { paddingHorizontal: SPACING.sm, textAlign: 'center' },
}));
