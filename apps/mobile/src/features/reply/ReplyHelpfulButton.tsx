import { api } from '../../api/api';
import type { Reply } from '../../api/generated';
import { HelpfulButton } from '../contribution/HelpfulButton';

export function ReplyHelpfulButton({ reply }: { reply: Reply }) {
  const [markHelpful] = api.useMarkReplyHelpfulMutation();
  const [unmarkHelpful] = api.useUnmarkReplyHelpfulMutation();
  const { id } = reply;
  return (
    <HelpfulButton
      target={reply}
      sendMark={(isMarked) => (isMarked ? markHelpful({ id }) : unmarkHelpful({ id })).unwrap()}
    />
  );
}
