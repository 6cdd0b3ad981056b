import { themedStyles } from '../../context/theme';

export default themedStyles(({ space }) => ({
  field: {
    marginHorizontal: space.md,
    marginTop: space.md,
    marginBottom: space.xs,
  },
  suggestions: {
    gap: space.md,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
  },
  recent: {
    marginTop: -space.md,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
  },
  recentTop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
