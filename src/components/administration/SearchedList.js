import { Divider } from "../Card";
import { ListControls, PagedList } from "../PagedList";
import { SearchField } from "../TextField";

export const SearchedList = ({ list, placeholder, ...props }) => (
  <>
    <ListControls>
      <SearchField placeholder={placeholder} onSearch={list.search} />
    </ListControls>
    <PagedList
      list={list}
      searching={list.searching}
      ItemSeparatorComponent={Separator}
      {...props}
    />
  </>
);

const Separator = () => <Divider />;
