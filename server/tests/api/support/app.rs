use std::net::SocketAddr;
use std::rc::Rc;
use std::sync::Arc;

use axum::Extension;
use axum::extract::ConnectInfo;
use axum::http::HeaderValue;
use axum_test::{TestResponse, TestServer};
use knurl_server::auth::id_token::IdTokenVerifier;
use knurl_server::config::{AllowedOrigins, HttpConfig, OidcConfig, RateLimitConfig};
use knurl_server::database::migrate_database;
use knurl_server::events::hub::EventHub;
use knurl_server::http::router::build_router;
use knurl_server::http::state::AppState;
use knurl_server::storage::{DownloadUrlSigner, ObjectStorage};

use super::*;

pub struct TestApp {
    pub pool: PgPool,
    pub state: AppState,
    pub http_config: HttpConfig,
    pub issuer: FakeIssuer,
    pub server: Rc<TestServer>,
    pub bucket: TestBucket,
    pub smtp_server: FakeSmtpServer,
}

impl TestApp {
    pub async fn new(pool: PgPool) -> Self {
        Self::with_http_config(pool, |_| {}).await
    }

    pub async fn with_http_config(pool: PgPool, modify_config: fn(&mut HttpConfig)) -> Self {
        migrate_database(&mut pool.acquire().await.unwrap())
            .await
            .unwrap();
        let issuer = FakeIssuer::start().await;
        let bucket = TestBucket::create().await;
        let oidc = OidcConfig {
            oidc_issuer: issuer.url.clone(),
            oidc_client_id: CLIENT_ID.to_owned(),
        };
        let state = AppState {
            pool: pool.clone(),
            event_hub: EventHub::default(),
            id_token_verifier: Arc::new(IdTokenVerifier::new(oidc).unwrap()),
            storage: ObjectStorage::new(&bucket.config),
            url_signer: Arc::new(DownloadUrlSigner::new(bucket.config.clone())),
        };
        let origin = HeaderValue::from_static("https://app.example");
        let mut config = HttpConfig {
            cors_allowed_origins: AllowedOrigins(vec![origin]),
            request_timeout_sec: 30,
            rate_limits: RateLimitConfig {
                rate_limit_multiplier: 1000,
                client_address_header: None,
            },
        };
        modify_config(&mut config);
        // The mock transport has no socket from which to read the peer's address.
        let peer = ConnectInfo(SocketAddr::from(([127, 0, 0, 1], 50000)));
        let router = build_router(state.clone(), &config).layer(Extension(peer));
        let server = Rc::new(TestServer::new(router));
        Self {
            pool,
            state,
            http_config: config,
            issuer,
            server,
            bucket,
            smtp_server: FakeSmtpServer::start().await,
        }
    }

    pub async fn post_id_token(&self, id_token: &str) -> TestResponse {
        self.server
            .post("/auth/signin")
            .json(&json!({ "idToken": id_token }))
            .await
    }

    /// Signs in on a new device, without setting a handle.
    pub async fn sign_in(&self, subject: &str) -> TestUser {
        let response = self.post_id_token(&self.issuer.issue_token(subject)).await;
        response.assert_status_ok();
        TestUser::new(Rc::clone(&self.server), &response.json())
    }

    /// The user's subject is also `handle`.
    pub async fn create_user(&self, handle: &str) -> TestUser {
        let user = self.sign_in(handle).await;
        user.patch("/me", json!({ "handle": handle }))
            .await
            .assert_status_ok();
        user
    }

    pub async fn create_follower(&self, followee: &TestUser) -> TestUser {
        let follower = self.create_user("follower").await;
        follower.follow(followee).await.assert_status_ok();
        follower
    }

    pub async fn create_trainer(&self, client: &TestUser) -> TestUser {
        let trainer = self.create_user("trainer").await;
        let statement = "
            insert into trainer_links (trainer_id, client_id, invite_code, state, joined_at)
            values ($1, $2, 'K7QM2XPD', 'active', now())";
        self.execute_sql(statement, &[trainer.id, client.id]).await;
        trainer
    }

    pub async fn end_trainer_link(&self, client: &TestUser) {
        let statement =
            "update trainer_links set state = 'ended', ended_at = now() where client_id = $1";
        self.execute_sql(statement, &[client.id]).await;
    }

    pub async fn create_block(&self, blocker: &TestUser, blocked: &TestUser) {
        let statement = "insert into blocks (blocker_id, blocked_id) values ($1, $2)";
        self.execute_sql(statement, &[blocker.id, blocked.id]).await;
    }

    pub async fn suspend_user(&self, user: &TestUser) {
        let statement = "update users set suspended_at = now() where id = $1";
        self.execute_sql(statement, &[user.id]).await;
    }

    pub async fn mark_user_deleted(&self, user: &TestUser) {
        let statement = "update users set deleted_at = now() where id = $1";
        self.execute_sql(statement, &[user.id]).await;
    }

    pub async fn purge_user(&self, user: &TestUser) {
        self.execute_sql("delete from users where id = $1", &[user.id])
            .await;
    }

    pub async fn execute_sql(&self, statement: &'static str, ids: &[Uuid]) {
        let query = ids
            .iter()
            .fold(sqlx::query(statement), |query, id| query.bind(id));
        query.execute(&self.pool).await.unwrap();
    }
}
