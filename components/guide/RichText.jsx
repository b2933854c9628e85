import { tw } from '../../constants/tw.js';
import { getLinkTargetId } from '../../utils/guide/articleBody.js';
import { preventScoreWrapping } from '../../utils/guide/typography.js';
import { AppText } from '../AppText.jsx';

function InlineTokens({ tokens, variant, onLinkPress }) {
  return tokens.map((token, index) => {
    if (!token.tokens) return preventScoreWrapping(token.text);

    const contentProps = { tokens: token.tokens, variant, onLinkPress };
    if (token.type === 'strong') return <RichText key={index} weight="bold" {...contentProps} />;
    if (token.type !== 'link') return <InlineTokens key={index} {...contentProps} />;
    return (
      <RichText
        key={index}
        role="link"
        weight="semibold"
        style={tw`text-green-700 underline`}
        onPress={() => onLinkPress(getLinkTargetId(token.href))}
        {...contentProps}
      />
    );
  });
}

/** Renders marked's inline `tokens`. `onLinkPress` receives an article id; other props go to AppText. */
export function RichText({ tokens, variant = 'reading', onLinkPress, ...textProps }) {
  return (
    <AppText variant={variant} {...textProps}>
      <InlineTokens tokens={tokens} variant={variant} onLinkPress={onLinkPress} />
    </AppText>
  );
}
