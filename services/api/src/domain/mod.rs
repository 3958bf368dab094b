//! Types that features share.

mod calendar_date;
mod category;
mod country_code;
mod invalid_value;
mod media_url;
mod member;
mod partial_date;

pub use calendar_date::CalendarDate;
pub use category::Category;
pub use country_code::CountryCode;
pub use invalid_value::InvalidValue;
pub use media_url::{Image, MediaUrl};
pub use member::{MemberSummary, MemberType, MessagePrivacy, UserRole};
pub use partial_date::PartialDate;
