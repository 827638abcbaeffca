import { useT } from "../../assets/locales";
import { Divider } from "../../components/Card";
import { ListControls, PagedList } from "../../components/PagedList";
import { SearchField } from "../../components/TextField";
import { useAdminList } from "../../hooks/administration/useAdministration";
import { AdminScreen } from "./AdminScreen";

const Separator = () => <Divider />;

function SearchedList({ name, filter, icon, renderRow, ...props }) {
  const t = useT();
  const list = useAdminList(name, filter);
  const words = (key) => t(`administration.${name}.${key}`);
  return (
    <>
      <ListControls>
        <SearchField placeholder={words("search")} onSearch={list.search} />
      </ListControls>
      <PagedList
        list={list}
        searching={list.searching}
        empty={{
          icon,
          title: words("empty.title"),
          message: words("empty.message"),
        }}
        ItemSeparatorComponent={Separator}
        renderItem={({ item }) => renderRow(item, list)}
        {...props}
      />
    </>
  );
}

// `name` is "users", "departments" or "log".
export const AdminListScreen = ({ title, ...list }) => (
  <AdminScreen plain title={title}>
    <SearchedList {...list} />
  </AdminScreen>
);
