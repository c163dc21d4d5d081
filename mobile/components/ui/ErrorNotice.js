import { errorText } from '../../utils/feedback';
import Notice from './Notice';

export default function ErrorNotice({ error }) {
  return error ? <Notice tone="error" text={errorText(error)} /> : null;
}
