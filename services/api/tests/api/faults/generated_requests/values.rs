//! The values from which the generator chooses, apart from record ids.

use base64::{Engine, prelude::BASE64_URL_SAFE_NO_PAD};
use chrono::{TimeDelta, Utc};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::{security::operations::DOCUMENT, support::PASSWORD};

/// Exceeds the longest text limit, for a string whose schema states none.
const UNDOCUMENTED_OVERSIZED_LENGTH: u64 = 100_000;

/// Returns the schema that `schema` refers to, or `schema` itself.
pub fn resolve_schema(schema: &'static Value) -> &'static Value {
    match schema["$ref"].as_str() {
        Some(reference) => DOCUMENT.pointer(reference.trim_start_matches('#')).unwrap(),
        None => schema,
    }
}

/// Returns the first alternative of a nullable schema, or `schema` itself.
pub fn remove_null_variant(schema: &'static Value) -> &'static Value {
    schema["oneOf"].get(0).unwrap_or(schema)
}

pub fn get_type_name(schema: &Value) -> &str {
    schema["type"]
        .get(0)
        .unwrap_or(&schema["type"])
        .as_str()
        .unwrap()
}

pub fn list_invalid_values() -> Value {
    json!([
        null,
        true,
        -1,
        0,
        1.5,
        i32::MAX,
        i32::MIN,
        u64::MAX,
        1e300,
        [],
        [null],
        [[]],
        {},
        "",
        " ",
        "a\0b",
        "not-a-uuid",
        "2023-02-29",
        "0000",
        "٢٠٢٤",
        "é2-é",
        "../..",
        "/media/",
        Uuid::nil(),
        format!("/media/{}", Uuid::max()),
    ])
}

/// Returns valid values for the scalar input `name`, among them the bounds of `schema`.
pub fn list_valid_values(name: &str, schema: &'static Value) -> Value {
    let component_name = schema["$ref"]
        .as_str()
        .and_then(|path| path.rsplit('/').next());
    let schema = resolve_schema(schema);
    if let Some(variants) = schema.get("enum") {
        return variants.clone();
    }
    match (
        get_type_name(schema),
        component_name.or(schema["format"].as_str()),
        name,
    ) {
        (_, Some("BrandColor"), _) => json!(["#0A84FF"]),
        (_, Some("CalendarDate"), _) => json!(["1900-01-01", "2096-02-29", "2199-12-31"]),
        (_, Some("CountryCode"), _) => json!(["GB", "DE"]),
        (_, Some("PartialDate"), _) => json!(["1900", "2020-02", "2020-02-29", "2199"]),
        (_, Some("WebsiteUrl"), _) => json!(["https://nordhav.example"]),
        (_, Some("date-time"), _) => json!(list_timestamps()),
        (_, _, "acceptedIds") => json!(["opito-bosiet", "oeuk-medical"]),
        (_, _, "currency") => json!(["GBP", "XXX"]),
        (_, _, "cursor") => json!(list_timestamps().map(encode_cursor)),
        (_, _, "heldRequirements") => json!(["", "0", "0,31,32,99"]),
        (_, _, "password" | "currentPassword") => json!([PASSWORD]),
        (_, _, "phone") => json!(["+44 7700 900123"]),
        (_, _, "termMonths") => json!([1, 12]),
        ("boolean", ..) => json!([true, false]),
        ("integer" | "number", ..) => json!([
            schema["minimum"].as_i64().unwrap_or(i32::MIN.into()),
            2,
            schema["maximum"].as_i64().unwrap_or(i32::MAX.into()),
        ]),
        _ => list_texts(schema["maxLength"].as_u64().unwrap_or(100) as usize),
    }
}

fn list_timestamps() -> [String; 4] {
    let tomorrow = (Utc::now() + TimeDelta::days(1)).to_rfc3339();
    [
        &tomorrow,
        "0000-01-01T00:00:00+23:59",
        "2016-12-31T23:59:60Z",
        "+262142-12-31T23:59:59Z",
    ]
    .map(String::from)
}

/// Encodes a cursor with the sort keys of several lists; a list ignores the others.
fn encode_cursor(time: String) -> String {
    let keys = json!({
        "id": Uuid::max(), "time": time, "searched_at": time, "published_at": time,
        "sponsored": true, "rank": i32::MIN, "tier": i32::MAX, "name": "\0",
    });
    BASE64_URL_SAFE_NO_PAD.encode(keys.to_string())
}

fn list_texts(max_length: usize) -> Value {
    let incompressible_text: String = ('\u{20000}'..).step_by(7).take(max_length).collect();
    json!([
        "Turbine technician",
        "Nordhav Wind",
        "O'Neill \"%_\\ & | ! :* <-> ( <b>\r\n=1",
        "\u{301}\u{200B}-",
        // Unicode normalisation expands this character to 18.
        "\u{FDFA}".repeat(max_length),
        incompressible_text,
    ])
}

/// Returns ten times the limit of a string or a number.
pub fn create_oversized_scalar(schema: &Value) -> Option<Value> {
    if let Some(maximum) = schema["maximum"].as_i64() {
        return Some(json!(maximum * 10));
    }
    let length = schema["maxLength"]
        .as_u64()
        .map_or(UNDOCUMENTED_OVERSIZED_LENGTH, |limit| limit * 10);
    let is_text = get_type_name(schema) == "string" && schema["enum"].is_null();
    is_text.then(|| json!("a".repeat(length as usize)))
}
