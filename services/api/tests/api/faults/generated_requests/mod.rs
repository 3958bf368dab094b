//! Requests generated from `openapi.json`, so a route that is added later is covered too.

mod contract;
mod generator;
mod records;
mod request;
mod values;

use crewgrid_dev::feed_server::FeedServer;
use futures_util::{StreamExt, stream};

use self::{contract::Contract, generator::Generator, records::Records, request::GeneratedRequest};
use super::fixtures::ProductionServer;
use crate::{
    security::operations::{Operation, list_operations},
    support::*,
};

const CONCURRENT_OPERATION_COUNT: usize = 3;
const INVALID_VALUE_PROBABILITY: f64 = 0.2;
const REQUEST_COUNT_PER_INPUT: usize = 4;
const MAX_ATTEMPT_COUNT: usize = 200;
/// These succeed only with a mailed code.
const MAILED_CODE_OPERATIONS: [&str; 4] = [
    "POST /auth/magic",
    "POST /auth/password-reset",
    "POST /me/email-confirmation",
    "PUT /me/email",
];

/// Runs `check` on each operation, with records of its own, and asserts that none reports a failure.
async fn check_operations(
    operations: Vec<Operation>,
    check: impl AsyncFn(&Operation, Generator) -> Vec<String>,
) {
    let feeds = FeedServer::start().unwrap();
    let item = "<item><title>Rig count rises</title><link>https://news.example/1</link></item>";
    feeds.set_feed(
        "wire",
        format!(r#"<rss version="2.0"><channel>{item}</channel></rss>"#),
    );
    let feed_url = feeds.get_feed_url("wire");
    let server =
        ProductionServer::start_with(spawn_app().await, &[("NEWS_FEED_URLS", feed_url.as_str())])
            .await;
    wait_for_row(&server.app, "SELECT FROM news_items").await;

    let checks = stream::iter(&operations).map(|operation| async {
        let records = Records::create(&server.app).await;
        check(operation, Generator::create(operation, &records).await).await
    });
    let failures: Vec<String> = checks
        .buffer_unordered(CONCURRENT_OPERATION_COUNT)
        .concat()
        .await;

    assert!(failures.is_empty(), "{}", failures.join("\n"));
}

/// Sends valid requests until one succeeds.
async fn find_accepted_request(
    operation: &Operation,
    generator: &mut Generator,
) -> Result<(GeneratedRequest, ApiResponse), String> {
    let mut last_exchange = String::new();
    for _ in 0..MAX_ATTEMPT_COUNT {
        let request = generator.generate_request(operation, 0.0);
        let response = request.send(operation).await;
        if (200..300).contains(&response.status) {
            return Ok((request, response));
        }
        last_exchange = request.describe_exchange(operation, &response);
        if response.status >= 500 {
            break;
        }
    }
    Err(format!("no request was accepted: {last_exchange}"))
}

fn list_operations_without_mailed_code() -> Vec<Operation> {
    let mut operations = list_operations();
    operations.retain(|operation| !MAILED_CODE_OPERATIONS.contains(&&*operation.format_name()));
    operations
}

#[tokio::test]
async fn every_operation_answers_a_valid_request_with_its_success_schema() {
    let contract = Contract::compile();

    check_operations(
        list_operations_without_mailed_code(),
        async |operation, mut generator| {
            let exchange = find_accepted_request(operation, &mut generator).await;
            let result = exchange.and_then(|(request, response)| {
                contract.check_response(operation, &request, &response)
            });
            Vec::from_iter(result.err())
        },
    )
    .await;
}

#[tokio::test]
async fn valid_and_invalid_requests_get_no_5xx_and_a_documented_response() {
    let contract = Contract::compile();

    check_operations(list_operations(), async |operation, mut generator| {
        let mut failures = Vec::new();
        for index in 0..generator.input_count * REQUEST_COUNT_PER_INPUT {
            let probability = [INVALID_VALUE_PROBABILITY, 0.0][index % 2];
            let request = generator.generate_request(operation, probability);
            let response = request.send(operation).await;
            failures.extend(
                contract
                    .check_response(operation, &request, &response)
                    .err(),
            );
        }
        failures
    })
    .await;
}

#[tokio::test]
async fn value_at_ten_times_its_limit_is_refused() {
    let mut operations = list_operations_without_mailed_code();
    operations.retain(|operation| {
        let has_limits = operation.definition["requestBody"]["content"]["application/json"]
            .is_object()
            || operation.has_parameter("limit")
            || operation.has_parameter("q");
        // An accepted deletion revokes the access token that the next request needs.
        has_limits && operation.format_name() != "DELETE /me"
    });

    check_operations(operations, async |operation, mut generator| {
        let accepted_request = match find_accepted_request(operation, &mut generator).await {
            Ok((request, _)) => request,
            Err(failure) => return vec![failure],
        };
        let mut failures = Vec::new();
        for (input_name, request) in generator.list_oversized_requests(operation, &accepted_request)
        {
            let response = request.send(operation).await;
            if ![400, 422].contains(&response.status) {
                failures.push(format!(
                    "oversized {input_name}: {}",
                    request.describe_exchange(operation, &response)
                ));
            }
        }
        failures
    })
    .await;
}
