import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { IconButton } from '../../../components/IconButton';
import { toggleStar } from '../../stars/starsSlice';

const COLORS = {
  plain: { starred: 'accentText', unstarred: 'textTertiary' },
  inset: { starred: 'accentText', unstarred: 'text' },
  overlay: { starred: 'accent', unstarred: 'onScrim' },
};

export function StarButton({ event, isStarred, variant = 'plain', style }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { title } = event;

  return (
    <IconButton
      icon={isStarred ? 'star' : 'star-outline'}
      iconSize={variant === 'plain' ? 26 : 22}
      label={isStarred ? t('schedule.unstar', { title }) : t('schedule.star', { title })}
      variant={variant}
      color={isStarred ? COLORS[variant].starred : COLORS[variant].unstarred}
      onPress={() => dispatch(toggleStar(event.id))}
      style={style}
    />
  );
}
