import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { BottomBar, Button } from '../../../components';
import { useTranslation } from '../../../translations';

const StackedButton = (props) => <Button stacked variant="secondary" className="grow" {...props} />;

/**
 * @param {object} props
 * @param {import('./controller').Actions} props.actions
 * @param {boolean} props.isJustIssued
 * @param {boolean} props.hasEmail Without one, sharing is the only way to deliver the PDF.
 * @returns {import('react').ReactNode}
 */
const ActionBar = ({ actions, isJustIssued, hasEmail }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { share, resend, correct, reissue, review, anotherProduct } = actions;

  if (!resend) {
    return (
      <BottomBar>
        <Button {...share} />
      </BottomBar>
    );
  }
  if (isJustIssued) {
    return (
      <BottomBar>
        <Button variant="secondary" size="small" {...anotherProduct} />
        <View className="flex-row gap-2">
          <Button variant={hasEmail ? 'secondary' : 'primary'} className="shrink grow" {...share} />
          <Button
            variant={hasEmail ? 'primary' : 'secondary'}
            icon="check"
            label={t('common.done')}
            onPress={() => navigation.popToTop()}
            className="grow"
          />
        </View>
      </BottomBar>
    );
  }
  return (
    <BottomBar>
      <View className="flex-row flex-wrap gap-2">
        <StackedButton {...share} />
        <StackedButton {...resend} />
        {correct && <StackedButton {...correct} />}
        {reissue && (
          <StackedButton
            {...reissue}
            label={t('receipt.reissueShort')}
            aria-label={reissue.label}
          />
        )}
      </View>
      {review && <Button {...review} />}
    </BottomBar>
  );
};

export default ActionBar;
