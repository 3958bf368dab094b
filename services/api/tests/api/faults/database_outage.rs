use std::time::Duration;

use crewgrid_dev::process::format_database_url;
use futures_util::future::join_all;
use reqwest::Method;
use serde_json::json;

use super::{
    fixtures::*,
    proxy::{FaultProxy, LinkState},
};
use crate::support::*;

/// The app's own timeout: a later 503 would never reach the member.
const CLIENT_TIMEOUT: Duration = Duration::from_secs(20);
/// Equals `DATABASE_POOL_SIZE`, so that an outage affects every connection.
const IN_FLIGHT_COUNT: usize = 4;

/// A server that reaches PostgreSQL through `proxy`.
struct ProxiedServer {
    server: ProductionServer,
    proxy: FaultProxy,
    member: SignedInMember,
}

impl ProxiedServer {
    async fn start() -> Self {
        let app = spawn_app().await;
        let options = &app.state.config.database;
        let proxy = FaultProxy::start(options.into()).await;
        let mut url = format_database_url(options);
        url.set_ip_host(proxy.address.ip()).unwrap();
        url.set_port(Some(proxy.address.port())).unwrap();
        let server = ProductionServer::start_with(app, &[("DATABASE_URL", url.as_str())]).await;
        let member = server.app.create_member().await;
        Self {
            server,
            proxy,
            member,
        }
    }

    async fn get_status(&self, path: &str) -> u16 {
        let request = self.server.process.client.build_request(Method::GET, path);
        send_request(request.timeout(CLIENT_TIMEOUT)).await.status
    }

    async fn send_post(&self) -> ApiResponse {
        let request = self.member.build_request(Method::POST, "/posts");
        let body = json!({ "text": "Crew change today.", "category": "upstream" });
        send_request(request.json(&body).timeout(CLIENT_TIMEOUT)).await
    }

    /// Sets the link to `state` while each pooled connection has a write in flight, and asserts
    /// that those requests return 503.
    async fn interrupt_writes(&self, state: LinkState) {
        let lock = lock_table(&self.server.app, "posts").await;
        let fail_link = async {
            wait_for_blocked_writes(&self.server.app, IN_FLIGHT_COUNT).await;
            self.proxy.set_state(state);
        };
        let requests = join_all((0..IN_FLIGHT_COUNT).map(|_| self.send_post()));
        for response in tokio::join!(requests, fail_link).0 {
            response.expect_error(503, "service_unavailable");
        }
        lock.rollback().await.unwrap();
    }

    /// Asserts that readiness, writes and the task worker function.
    async fn assert_recovery(&self) {
        wait_until(async || self.get_status("/health/ready").await == 200).await;
        wait_until(async || self.send_post().await.status == 201).await;
        let body = json!({ "email": self.member.email });
        wait_until(async || {
            self.member
                .post("/auth/magic-link", body.clone())
                .await
                .status
                == 202
        })
        .await;
        self.server.smtp_server.wait_for_messages().await;
    }
}

#[tokio::test]
async fn request_returns_503_while_the_link_is_down() {
    let proxied = ProxiedServer::start().await;

    for state in [LinkState::Closed, LinkState::Silent] {
        proxied.proxy.set_state(state);

        proxied
            .send_post()
            .await
            .expect_error(503, "service_unavailable");
    }
}

#[tokio::test]
async fn readiness_fails_and_liveness_passes_while_the_link_is_down() {
    let proxied = ProxiedServer::start().await;

    for state in [LinkState::Silent, LinkState::Closed] {
        proxied.proxy.set_state(state);

        assert_eq!(proxied.get_status("/health/ready").await, 503);
        assert_eq!(proxied.get_status("/health/live").await, 204);
    }
}

#[tokio::test]
async fn server_recovers_after_the_link_closes_during_writes() {
    let proxied = ProxiedServer::start().await;
    proxied.interrupt_writes(LinkState::Closed).await;

    proxied.proxy.set_state(LinkState::Forwarding);

    proxied.assert_recovery().await;
}

#[tokio::test]
async fn server_recovers_after_the_link_goes_silent_during_writes() {
    let proxied = ProxiedServer::start().await;
    proxied.interrupt_writes(LinkState::Silent).await;

    proxied.proxy.set_state(LinkState::Forwarding);

    proxied.assert_recovery().await;
}

#[tokio::test]
async fn sigterm_stops_the_server_while_the_link_is_silent() {
    let mut proxied = ProxiedServer::start().await;
    proxied.proxy.set_state(LinkState::Silent);

    proxied.server.process.send_sigterm().unwrap();

    assert!(
        proxied
            .server
            .process
            .wait_for_exit()
            .await
            .unwrap()
            .success()
    );
}
