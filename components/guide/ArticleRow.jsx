import { SECTIONS } from '../../utils/guide/sections.js';
import { ListRow } from '../ListRow.jsx';
import { getArticleIcon } from './articleIcons.js';

export function ArticleRow({
  article,
  subtitle = article.reference ?? SECTIONS[article.section].title,
  onOpen,
}) {
  return (
    <ListRow
      icon={getArticleIcon(article)}
      title={article.title}
      subtitle={subtitle}
      onPress={() => onOpen(article.id)}
    />
  );
}
