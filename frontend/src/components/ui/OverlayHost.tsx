import { useEffect, useId, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOverlays } from '../../store/slices/overlays';
import { colors } from '../../theme/colors';
import { Button } from './Button';
import { Row } from './Row';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';
import { ToastView } from './ToastView';

const closeMenu = (): void => useOverlays.setState({ menu: null });

/**
 * Draws toasts, questions and menus. The app has one host and each open sheet has another, because
 * nothing can be drawn over a native modal from outside it.
 */
export function OverlayHost(): ReactElement | null {
  const { t } = useTranslation();
  const id = useId();
  const { hosts, toast, question, menu } = useOverlays();

  useEffect(() => {
    useOverlays.setState((state) => ({ hosts: [...state.hosts, id] }));
    return () =>
      useOverlays.setState((state) => ({ hosts: state.hosts.filter((host) => host !== id) }));
  }, [id]);

  if (hosts.at(-1) !== id) return null;
  return (
    <>
      {toast && <ToastView toast={toast} />}
      {question ? (
        <SheetFrame visible inPlace title={question.title} onClose={() => question.answer(false)}>
          {question.message ? <Text color={colors.textSoft}>{question.message}</Text> : null}
          <Button
            title={question.confirmLabel}
            kind={question.destructive ? 'danger' : 'primary'}
            onPress={() => question.answer(true)}
          />
          <Button
            title={question.cancelLabel ?? t('common.cancel')}
            kind="secondary"
            onPress={() => question.answer(false)}
          />
        </SheetFrame>
      ) : menu ? (
        <SheetFrame visible inPlace title={menu.title ?? t('common.more')} onClose={closeMenu}>
          {menu.header?.(closeMenu)}
          {menu.actions.map(({ label, icon, destructive, onPress }) => (
            <Row
              key={label}
              title={label}
              icon={icon}
              color={destructive ? colors.error : undefined}
              trailing={null}
              style={styles.action}
              onPress={() => {
                closeMenu();
                onPress();
              }}
            />
          ))}
        </SheetFrame>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ action: { marginHorizontal: -14, marginVertical: -6 } });
