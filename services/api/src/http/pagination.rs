use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize, de::DeserializeOwned};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use super::{ApiError, ApiResult};

const DEFAULT_PAGE_SIZE: i32 = 20;

#[derive(Default, Deserialize, Validate, IntoParams)]
#[into_params(parameter_in = Query)]
pub struct PageQuery {
    /// The previous page's `nextCursor`.
    pub cursor: Option<String>,
    #[validate(range(min = 1, max = 100))]
    #[param(minimum = 1, maximum = 100)]
    pub limit: Option<i32>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Page<T> {
    pub items: Vec<T>,
    #[schema(required)]
    pub next_cursor: Option<String>,
}

/// The sort key of a list that is ordered by a timestamp, then by id.
#[derive(Clone, Copy, Serialize, Deserialize)]
pub struct TimeCursor {
    pub time: DateTime<Utc>,
    pub id: Uuid,
}

impl TimeCursor {
    /// Precedes every row of a newest-first list, so that the first page needs no query of its own.
    pub const NEWEST: Self = Self::new(DateTime::<Utc>::MAX_UTC, Uuid::max());
    /// Precedes every row of an oldest-first list.
    pub const OLDEST: Self = Self::new(DateTime::UNIX_EPOCH, Uuid::nil());

    pub const fn new(time: DateTime<Utc>, id: Uuid) -> Self {
        Self { time, id }
    }
}

impl PageQuery {
    /// Returns the sort key of the previous page's last row.
    pub fn decode_cursor<Key: DeserializeOwned>(&self) -> ApiResult<Option<Key>> {
        let Some(cursor) = &self.cursor else {
            return Ok(None);
        };
        BASE64_URL_SAFE_NO_PAD
            .decode(cursor)
            .ok()
            .and_then(|json| serde_json::from_slice(&json).ok())
            .ok_or_else(|| {
                ApiError::bad_request(format!(
                    "cursor must be a nextCursor of this list, got {cursor:?}"
                ))
            })
    }

    /// The SQL `LIMIT`: one row more than the page holds, which shows that another page exists.
    pub fn get_row_limit(&self) -> i64 {
        i64::from(self.limit.unwrap_or(DEFAULT_PAGE_SIZE)) + 1
    }

    /// Builds the page from at most [`Self::get_row_limit`] rows.
    pub fn build_page<T, Key: Serialize>(
        &self,
        mut rows: Vec<T>,
        get_sort_key: impl Fn(&T) -> Key,
    ) -> Page<T> {
        let mut next_cursor = None;
        if rows.len() as i64 == self.get_row_limit() {
            rows.pop();
            next_cursor = rows.last().map(|row| {
                let json = serde_json::to_vec(&get_sort_key(row)).expect("a sort key serializes");
                BASE64_URL_SAFE_NO_PAD.encode(json)
            });
        }
        Page {
            items: rows,
            next_cursor,
        }
    }
}

impl<T> Page<T> {
    pub fn map<U>(self, convert_item: impl FnMut(T) -> U) -> Page<U> {
        Page {
            items: self.items.into_iter().map(convert_item).collect(),
            next_cursor: self.next_cursor,
        }
    }
}
