import { PagedList } from '../shared';
import useStyles from './PersonList.styles';

/** A PagedList of person cards. */
export default function PersonList(props) {
  const styles = useStyles();
  return <PagedList contentContainerStyle={styles.list} {...props} />;
}
