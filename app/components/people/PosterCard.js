import FollowButton from './FollowButton';
import PersonCard from './PersonCard';
import Standing from './Standing';

export default function PosterCard({ listing: { owner } }) {
  return (
    <PersonCard user={owner} action={<FollowButton user={owner} />}>
      <Standing twoLines user={owner} />
    </PersonCard>
  );
}
